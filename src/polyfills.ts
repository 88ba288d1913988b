// Globals that Hermes lacks. Each phone entry point imports this module first.

// `crypto.getRandomValues`, for nanoid and uuid.
import 'react-native-get-random-values';
