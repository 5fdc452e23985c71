import { expo } from '../../app/app.json'

export interface PageParts {
  /** The app's entry, then the files that it imports or soon will. */
  scripts: string[]
  head: string
  body: string
}

export const pageHtml = ({ scripts: [entry, ...imports], head, body }: PageParts): string =>
  `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="${expo.web.themeColor}">
<title>${expo.name}</title>
<style>html, body, #root { height: 100%; margin: 0 } body { overflow: hidden } #root { display: flex }</style>
${head}
<script src="${entry}" type="module"></script>
${imports.map((file) => `<link rel="modulepreload" href="${file}">`).join('')}
</head>
<body>
<noscript><style>#first { display: none !important }</style>${expo.name} needs JavaScript.</noscript>
<div id="root"></div>
${body}
</body>
</html>
`
