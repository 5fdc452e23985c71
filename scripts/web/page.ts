import { expo } from '../../app/app.json'

export interface PageParts {
  /** The app's entry, then the files that it imports or soon will. */
  scripts: string[]
  /** Scripts and fonts that must not hold those up. */
  later: string[]
  head: string
  body: string
}

const preload = (file: string): string =>
  file.endsWith('.js')
    ? `<link rel="modulepreload" href="${file}">`
    : `<link rel="preload" href="${file}" as="font" crossorigin>`

export const pageHtml = ({ scripts: [entry, ...imports], later, head, body }: PageParts): string =>
  `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="${expo.web.themeColor}">
<title>${expo.name}</title>
<style>html, body, #root { height: 100%; margin: 0 } body { overflow: hidden } #root { display: flex }</style>
${head}
<template>${later.map(preload).join('')}</template>
<script src="${entry}" type="module"></script>
${imports.map(preload).join('')}
</head>
<body>
<noscript><style>#first { display: none !important }</style>${expo.name} needs JavaScript.</noscript>
<div id="root"></div>
${body}
</body>
</html>
`
