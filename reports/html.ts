/** Markup that is safe to insert. Only `html` and `createStyleElement` produce it. */
export interface Html {
  markup: string
}

type Interpolation = Html | readonly Html[] | string | number | false | null | undefined

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
}

function toMarkup(value: Interpolation): string {
  if (value === false || value === null || value === undefined) return ''
  if (typeof value !== 'object')
    return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character)
  return 'markup' in value ? value.markup : value.map(toMarkup).join('')
}

/** A template tag that escapes each interpolated string. `false` and null insert nothing. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join('') }
}

/** `css` is inserted unescaped, so it must not contain user text. */
export function createStyleElement(css: string): Html {
  return { markup: `<style>${css}</style>` }
}
