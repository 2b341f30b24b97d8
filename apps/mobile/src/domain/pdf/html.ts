const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export interface Markup {
  source: string;
}

type TemplateValue = string | number | Markup | readonly Markup[];

function serializeValue(value: TemplateValue): string {
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => HTML_ENTITIES[character] ?? character);
  }
  return 'source' in value ? value.source : value.map(({ source }) => source).join('');
}

/** A template tag that escapes every interpolated value that is not itself `Markup`. */
export function html(literals: TemplateStringsArray, ...values: TemplateValue[]): Markup {
  return {
    source: literals
      .map((literal, index) => literal + serializeValue(values[index] ?? ''))
      .join(''),
  };
}
