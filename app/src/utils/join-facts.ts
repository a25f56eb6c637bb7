/** "5 Jan · Block A", leaving out what is missing. */
export const joinFacts = (...facts: (string | false | null | undefined)[]): string => facts.filter(Boolean).join(' · ');
