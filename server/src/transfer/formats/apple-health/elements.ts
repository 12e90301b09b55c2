import { Refusal } from '@coached/domain/contract/problem';
import { damagedAt } from '@coached/domain/transfer/problems';
import sax, { type Tag } from 'sax';
import { decoded } from '../../files/decoded.ts';
import type { FilePart } from '../../files/parts.ts';

const MAX_DEPTH = 20;

export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  line: number;
}

/** Streams the elements as each closes, with its parent. Only those still open are in memory. */
export async function readElements(
  part: FilePart,
  onElement: (element: XmlElement, parent: XmlElement | undefined) => void,
): Promise<void> {
  const parser = sax.parser(true);
  const open: XmlElement[] = [];
  let hasEnded = false;

  function refuse(): never {
    throw new Refusal(damagedAt(parser.line + 1));
  }

  Object.assign(parser, {
    onerror: refuse,
    onopentag({ name, attributes }: Tag) {
      if (open.push({ name, attributes, line: parser.line + 1 }) > MAX_DEPTH) refuse();
    },
    onclosetag() {
      onElement(open.pop() ?? refuse(), open.at(-1));
      hasEnded = open.length === 0;
    },
  });
  for await (const piece of decoded(part)) parser.write(piece);
  if (!hasEnded) refuse();
}
