// saxen ships no types. These cover the part of its API that parseXml uses.
declare module 'saxen' {
  export function decode(text: string): string;

  export class Parser {
    on(
      event: 'openTag',
      listener: (
        name: string,
        getAttributes: () => Record<string, string>,
      ) => void,
    ): this;
    on(
      event: 'closeTag' | 'text' | 'cdata',
      listener: (text: string) => void,
    ): this;
    on(event: 'error', listener: (error: Error) => void): this;
    write(xml: string): this;
    end(): void;
  }
}
