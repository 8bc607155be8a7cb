/** A namespace's strings, English then French, side by side so that neither can be forgotten. */
export type Wording = Record<string, readonly [en: string, fr: string]>;
