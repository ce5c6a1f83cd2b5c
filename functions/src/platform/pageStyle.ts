/** The app's look, for the few pages that the server draws. */
export const PAGE_STYLE = `
:root {
  color-scheme: light dark;
  --primary: #0B7A4B; --on-primary: #FFFFFF; --tint: #E7F5EE;
  --background: #FFFFFF; --raised: #F3F5F7; --line: #E2E7EC;
  --text: #14202B; --secondary: #5B6875;
  --danger: #C62839; --warning: #9A4A00; --warning-tint: #FFF1E0;
  --yellow: #FFC933; --on-yellow: #14202B;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #3FCB8A; --on-primary: #06251A; --tint: #14291F;
    --background: #111416; --raised: #1C2125; --line: #2B3238;
    --text: #F2F5F7; --secondary: #9AA6B1;
    --danger: #FF7B87; --warning: #FFB867; --warning-tint: #33240F;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  display: flex; flex-direction: column; max-width: 480px; min-height: 100dvh; margin: auto;
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 0.9375rem/1.4 Inter, system-ui, sans-serif;
}
header { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; padding: 12px 20px; }
header b { flex: 1 0 auto; font-size: 1.0625rem; }
main { display: flex; flex: 1; flex-direction: column; }
h1 { font-size: 1.375rem; line-height: 1.25; letter-spacing: -0.01em; }
small { display: block; color: var(--secondary); font-size: 0.8125rem; }
.notice {
  display: grid; justify-items: center; gap: 8px; margin: auto; padding: 20px 32px 96px;
  text-align: center;
}
.notice p { color: var(--secondary); }
.halo {
  width: 96px; height: 96px; margin-bottom: 12px; padding: 28px; border-radius: 50%;
  fill: none; stroke-width: 2.4; stroke-linecap: round; stroke-linejoin: round;
}
.halo.done { background: var(--tint); stroke: var(--primary); }
.halo.problem { background: var(--warning-tint); stroke: var(--warning); }
`;
