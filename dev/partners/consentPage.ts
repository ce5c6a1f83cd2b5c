const STYLE = `
  :root { color-scheme: light dark; --brand: #5b3fb5; }
  * { box-sizing: border-box; }
  body { margin: 0 auto; max-width: 420px; min-height: 100vh; padding: 48px 24px 24px;
    display: flex; flex-direction: column; font: 16px/1.5 system-ui, sans-serif; background: Canvas; }
  .mark { width: 64px; height: 64px; border-radius: 18px; display: grid; place-items: center;
    background: var(--brand); color: #fff; font-size: 30px; font-weight: 700; }
  h1 { margin: 24px 0 8px; font-size: 24px; line-height: 1.25; }
  ul { margin: 0; padding: 0; list-style: none; }
  li { padding: 14px 0; border-bottom: 1px solid #8884; }
  form { margin-top: auto; padding-top: 24px; display: grid; gap: 8px; }
  button { height: 52px; border: 1px solid #8886; border-radius: 14px; background: none;
    font: inherit; font-weight: 600; cursor: pointer; }
  button[value=allow] { border: 0; background: var(--brand); color: #fff; }
`;

/** The form posts back to the page's own address, so nothing from the request is written into it. */
export const consentPage = (partnerName: string): string => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>${partnerName}</title>
    <style>${STYLE}</style>
  </head>
  <body>
    <main>
      <div class="mark" aria-hidden="true">${partnerName.charAt(0)}</div>
      <h1>Let Kitna use your ${partnerName} account?</h1>
      <p>Kitna will be able to:</p>
      <ul>
        <li>See your fares and offers</li>
        <li>Book, follow and cancel rides for you</li>
        <li>Pay for those rides from your wallet</li>
      </ul>
    </main>
    <form method="post">
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="deny">Deny</button>
    </form>
  </body>
</html>`;
