import type { en } from './translations/en';

type PluralKeys<Key, Category extends string> = Key extends `${infer Name}_${'one' | 'other'}`
  ? `${Name}_${Category}`
  : Key;

/** Every key of the English translation, with each plural key in the forms listed in `Category`. */
export type Translation<Category extends Intl.LDMLPluralRule, Source = typeof en> = {
  [Key in keyof Source as PluralKeys<Key, Category>]: Source[Key] extends string
    ? string
    : Translation<Category, Source[Key]>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
