import { parse, type HTMLElement } from 'node-html-parser';
import { SourceFormatError } from '../importErrors';
import type { SourceFile } from '../sourceFiles';
import { collapseWhitespace } from './sourceText';

/** The parser closes open elements silently, so a cut is visible in the markup alone. */
export function assertElementClosed(file: SourceFile, tagName: string): void {
  const markup = file.text.toLowerCase();
  if (markup.lastIndexOf(`<${tagName}`) > markup.lastIndexOf(`</${tagName}`)) {
    throw new SourceFormatError(`${file.name} is truncated: its last <${tagName}> is not closed`);
  }
}

/** Drops the content of scripts and styles. */
export function parseHtml(html: string): HTMLElement {
  return parse(html, { blockTextElements: { script: false, noscript: false, style: false } });
}

export function getVisibleText(element: HTMLElement): string {
  return collapseWhitespace(element.structuredText);
}
