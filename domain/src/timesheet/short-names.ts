import { groupBy } from '../group-by';

type Fits = (text: string) => boolean;

function cutToFit(text: string, fits: Fits): string {
  const letters = [...text];
  const cutAt = (length: number): string => `${letters.slice(0, length).join('').trimEnd()}…`;
  if (fits(text)) return text;
  let length = letters.length - 1;
  while (length > 1 && !fits(cutAt(length))) length--;
  return cutAt(length);
}

/** Turns words into initials until the name fits. The word that fewest others have is kept, and else the first. */
function abbreviate(name: string, uses: ReadonlyMap<string, number>, fits: Fits): string {
  const words = name.split(' ');
  const usesAt = (index: number): number => uses.get(words[index] ?? '') ?? 0;
  const order = words.map((_, index) => index).sort((a, b) => usesAt(b) - usesAt(a) || b - a);
  for (const index of order.slice(0, -1)) {
    if (fits(words.join(' '))) break;
    const [initial, ...rest] = words[index] ?? '';
    if (rest.length > 1) words[index] = `${initial}.`;
  }
  return cutToFit(words.join(' '), fits);
}

/** From a little before the place where a name parts from the one that is most like it. */
function endThatDiffers(name: string, others: readonly string[], fits: Fits): string {
  const letters = [...name];
  const sharedWith = (other: string): number => {
    const at = [...other, ''].findIndex((letter, index) => letter !== letters[index]);
    return Math.min(at, letters.length);
  };
  const start = Math.max(...others.filter((other) => other !== name).map(sharedWith)) - 3;
  return cutToFit(start > 0 ? `…${letters.slice(start).join('')}` : name, fits);
}

/** Each name as a narrow column shows it. Two shown names differ whenever the real ones do. */
export function shortNames(names: readonly string[], fits: Fits): Map<string, string> {
  const distinct = [...new Set(names)];
  const uses = new Map<string, number>();
  for (const word of distinct.flatMap((name) => name.split(' '))) uses.set(word, (uses.get(word) ?? 0) + 1);

  const alike = groupBy(distinct, (name) => abbreviate(name, uses, fits));

  const shown = new Map(distinct.filter(fits).map((name) => [name, name]));
  const taken = new Set(shown.values());
  for (const [short, group] of alike) {
    for (const name of group.filter((one) => !shown.has(one))) {
      const wanted = group.length > 1 ? endThatDiffers(name, group, fits) : short;
      let text = wanted;
      for (let number = 2; taken.has(text); number++) text = cutToFit(`${number}. ${wanted}`, fits);
      taken.add(text);
      shown.set(name, text);
    }
  }
  return shown;
}
