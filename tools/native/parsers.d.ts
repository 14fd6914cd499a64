// These two packages are published without type declarations.

declare module 'plist' {
  export function parse(xml: string): Record<string, unknown>;
}

declare module 'xcode' {
  export function project(path: string): {
    parseSync(): { hash: { project: { objects: unknown } } };
  };
}
