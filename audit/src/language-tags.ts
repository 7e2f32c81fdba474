const names: { language?: Intl.DisplayNames; region?: Intl.DisplayNames } = {};

/** Loads the names only for a site that has translations. */
function isKnown(type: keyof typeof names, code: string): boolean {
  names[type] ??= new Intl.DisplayNames('en', { type, fallback: 'none' });
  return names[type].of(code) !== undefined;
}

export function isLanguageTag(tag: string): boolean {
  return /^[a-z]{2,3}(-[a-z\d]{1,8})*$/i.test(tag);
}

/** Google takes a language, then optionally a script and a country. It ignores "UK" and "EU". */
export function isHreflang(tag: string): boolean {
  if (tag.toLowerCase() === 'x-default') return true;
  const [, language, region] =
    /^([a-z]{2,3})(?:-[a-z]{4})?(?:-([a-z]{2}|\d{3}))?$/i.exec(tag) ?? [];
  if (!language || !isKnown('language', language)) return false;
  return !region || (!/^(uk|eu|un)$/i.test(region) && isKnown('region', region.toUpperCase()));
}
