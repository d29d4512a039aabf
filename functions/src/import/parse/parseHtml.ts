import { parse, type HTMLElement } from 'node-html-parser';
import { collapseWhitespace } from './sourceText';

/** Drops the content of scripts and styles. */
export function parseHtml(html: string): HTMLElement {
  return parse(html, { blockTextElements: { script: false, noscript: false, style: false } });
}

export function getVisibleText(element: HTMLElement): string {
  return collapseWhitespace(element.structuredText);
}
