export {SIGN_IN_CODE, TAKEN_HANDLE} from './accountRoutes';
export {FakeResponse, createErrorResponse} from './http';
export {InMemoryServer, type ServerData} from './InMemoryServer';
