:root {
  --background: #f6f8fa;
  --surface: #ffffff;
  --text: #1b1f23;
  --secondary-text: #5c6670;
  --border: #dfe3e8;
  --primary: #0f7b45;
  --on-primary: #ffffff;
  --tint: #e3f2ea;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --surface: #1e1e1e;
    --text: #e8e8e8;
    --secondary-text: #a3a8ad;
    --border: #323436;
    --primary: #34d27b;
    --on-primary: #06210f;
    --tint: #16301f;
  }
}

* { box-sizing: border-box; margin: 0; }

body {
  display: flex;
  flex-direction: column;
  max-width: 36rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 16px 16px max(16px, env(safe-area-inset-bottom));
  background: var(--background);
  color: var(--text);
  font: 0.9375rem/1.4 system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main { flex: 1; padding: 24px 0; }
footer { color: var(--secondary-text); font-size: 0.75rem; text-align: center; }
h1 { margin-bottom: 6px; font-size: min(1.75rem, 40px); font-weight: 800; line-height: 1.15; }
h2 { font-size: 0.9375rem; }
a { color: inherit; }
a:active { opacity: 0.7; }

.brand { display: flex; align-items: center; gap: 10px; font-size: 1.125rem; font-weight: 800; }
.brand svg { width: 32px; height: 32px; }
.secondary { color: var(--secondary-text); font-size: 0.875rem; }
.description { margin-bottom: 6px; white-space: pre-line; }
.centered { padding: 48px 8px; text-align: center; }

.button, .chip, .tile, .avatar { display: grid; flex: none; place-items: center; font-weight: 700; }
.chip, .tile, .avatar { background: var(--tint); color: var(--primary); }
.button, .chip { border-radius: 999px; text-decoration: none; }
.button { min-height: 50px; margin: 20px 0; padding: 8px 16px; text-align: center; background: var(--primary); color: var(--on-primary); }
.chip { min-height: 44px; padding: 0 14px; font-size: 0.8125rem; }
.tile { width: 44px; height: 44px; border-radius: 12px; }
.avatar { width: 88px; height: 88px; margin: 0 auto 20px; border-radius: 50%; font-size: 36px; }

.cards { display: grid; gap: 8px; padding: 0; list-style: none; }
.card > div { flex: 1 1 7rem; }
.card p { font-size: 0.8125rem; }

.card {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

@media (max-width: 359px) {
  .tile { display: none; }
}
