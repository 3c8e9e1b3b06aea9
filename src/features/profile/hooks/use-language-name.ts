import { useLanguages } from './use-profile';

/** Returns a function that gives a language's own name, or its code until the list has loaded. */
export function useLanguageName(): (code: string) => string {
  const { data: languages } = useLanguages();
  return (code) =>
    languages?.find((language) => language.code === code)?.nativeName ?? code.toUpperCase();
}
