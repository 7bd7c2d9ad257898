type Value<T> = T extends string ? string : Translation<T>;

/** Every key of the English text. Korean has no singular, so `_one` keys may be left out. */
export type Translation<T> = { [K in keyof T as K extends `${string}_one` ? never : K]: Value<T[K]> } & {
  [K in keyof T as K extends `${string}_one` ? K : never]?: string;
};
