import { strFromU8, type Unzipped } from 'fflate';

import { mentionsDoNotCall } from '../words/doNotCall';

// read-excel-file passes over the comments on cells, and one may be all that says "do not call".

export const COMMENT_PART = /^xl\/(comments.*\.xml|worksheets\/_rels\/.+)$/;

const COMMENTS_LINK = /Target="(?:\.\.|\/xl)\/(comments[^"]*)"/;
/** Excel starts a comment with its author's name, or with a notice that ends in "Comment:". */
const HEADING = /^(?:\[Threaded comment\][^]*?Comment|[^:\n]*):\r?\n/;
const ENTITIES: Readonly<Record<string, string>> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

function textOf(xml: string): string {
  const text = xml
    .replace(/<[^<>]*>/g, '')
    .replace(
      /&#?(\w+);/g,
      (_entity, name: string) => ENTITIES[name] ?? String.fromCharCode(Number(`0${name}`)),
    )
    .trim();
  return text.replace(HEADING, (heading) => (mentionsDoNotCall(heading) ? heading : '')).trim();
}

/** By a row's number, its comments at the places of their cells. */
export function commentsOn(sheetPath: string, parts: Unzipped): Map<number, string[]> {
  const read = (path: string): string => strFromU8(parts[path] ?? new Uint8Array());
  const link = COMMENTS_LINK.exec(read(sheetPath.replace(/[^/]+$/, '_rels/$&.rels')))?.[1];
  const comments = new Map<number, string[]>();
  for (const entry of link ? read(`xl/${link}`).split(/<(?:\w+:)?comment(?= )/) : []) {
    const [, letters, at] = / ref="([A-Z]{1,2})(\d+)"/.exec(entry) ?? [];
    if (!letters) continue;
    const row = comments.get(Number(at)) ?? [];
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1;
    row[column] = textOf(`<${entry}`);
    comments.set(Number(at), row);
  }
  return comments;
}
