const languages = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });
const regions = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

export function isLanguageTag(tag: string): boolean {
  return /^[a-z]{2,3}(-[a-z\d]{1,8})*$/i.test(tag);
}

/** Google takes a language, then optionally a script and a country. It ignores "UK" and "EU". */
export function isHreflang(tag: string): boolean {
  if (tag.toLowerCase() === 'x-default') return true;
  const [, language, region] =
    /^([a-z]{2,3})(?:-[a-z]{4})?(?:-([a-z]{2}|\d{3}))?$/i.exec(tag) ?? [];
  if (!language || !languages.of(language)) return false;
  return !region || (!/^(uk|eu|un)$/i.test(region) && !!regions.of(region.toUpperCase()));
}
