import { PAGE, type Page, type Shape } from './Page';

const FONTS = "system-ui, 'Apple SD Gothic Neo', 'Noto Sans CJK KR', 'Malgun Gothic', sans-serif";

function escaped(text: string): string {
  return text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

function elementOf(shape: Shape): string {
  const attributes = Object.entries(shape.props).map(
    ([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
  );
  const content = shape.tag === 'text' ? escaped(shape.text) : '';
  return `<${shape.tag} ${attributes.join(' ')}>${content}</${shape.tag}>`;
}

export function pageSvg({ shapes }: Page): string {
  const { width, height } = PAGE;
  const frame = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  const content = shapes.map(elementOf).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" ${frame} font-family="${FONTS}">${content}</svg>`;
}

/** One A4 sheet. The drawing has its own margins, and stops short of spilling onto a second. */
export function pageHtml(page: Page): string {
  const style =
    '@page{size:A4;margin:0}body{margin:0}svg{display:block;width:99%;height:auto;margin:auto}';
  const head = `<meta charset="utf-8"><title>${escaped(page.title)}</title><style>${style}</style>`;
  return `<!doctype html><html><head>${head}</head><body>${pageSvg(page)}</body></html>`;
}
