<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Teian inbox</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="inbox.css" />
    <script type="module" src="inbox.js"></script>
  </head>
  <body>
    <header>
      <h1>Teian inbox</h1>
      <fieldset id="failure-switch" aria-label="Delivery">
        <label><input type="radio" name="mode" value="never" /> Deliver</label>
        <label
          ><input type="radio" name="mode" value="four-times" /> Fail 4 times per recipient</label
        >
        <label><input type="radio" name="mode" value="always" /> Fail until switched off</label>
      </fieldset>
      <button id="delete-all" type="button">Delete all</button>
    </header>
    <p id="status" role="status"></p>
    <main>
      <nav id="message-list" aria-label="Messages"></nav>
      <p id="empty-state">No email yet. Assign an action item in the app and it arrives here.</p>
      <article id="message" hidden>
        <h2 id="subject"></h2>
        <p id="addresses"></p>
        <iframe
          id="html-body"
          title="Message"
          sandbox="allow-popups allow-popups-to-escape-sandbox"
        ></iframe>
        <details>
          <summary>Plain text</summary>
          <pre id="text-body"></pre>
        </details>
      </article>
    </main>
    <template id="message-row"
      ><button type="button"><strong></strong><span></span></button
    ></template>
  </body>
</html>
