import type { Rule } from './rule';
import { addressMismatch } from './rules/address-mismatch';
import { altFilename } from './rules/alt-filename';
import { altMissing } from './rules/alt-missing';
import { altPlaceholder } from './rules/alt-placeholder';
import { altTooLong } from './rules/alt-too-long';
import { canonicalBroken } from './rules/canonical-broken';
import { canonicalChain } from './rules/canonical-chain';
import { canonicalConflict } from './rules/canonical-conflict';
import { canonicalInBody } from './rules/canonical-in-body';
import { canonicalInsecure } from './rules/canonical-insecure';
import { canonicalInvalid } from './rules/canonical-invalid';
import { canonicalMissing } from './rules/canonical-missing';
import { canonicalNoindex } from './rules/canonical-noindex';
import { canonicalOtherSite } from './rules/canonical-other-site';
import { canonicalRedirected } from './rules/canonical-redirected';
import { canonicalToHome } from './rules/canonical-to-home';
import { compressionMissing } from './rules/compression-missing';
import { contentDuplicate } from './rules/content-duplicate';
import { contentPlaceholder } from './rules/content-placeholder';
import { contentThin } from './rules/content-thin';
import { descriptionDuplicate } from './rules/description-duplicate';
import { descriptionMissing } from './rules/description-missing';
import { descriptionMultiple } from './rules/description-multiple';
import { descriptionPlaceholder } from './rules/description-placeholder';
import { descriptionTooLong } from './rules/description-too-long';
import { descriptionTooShort } from './rules/description-too-short';
import { formInsecure } from './rules/form-insecure';
import { h1Empty } from './rules/h1-empty';
import { h1Missing } from './rules/h1-missing';
import { h1Multiple } from './rules/h1-multiple';
import { headingSkipped } from './rules/heading-skipped';
import { homeNoindex } from './rules/home-noindex';
import { hreflangBroken } from './rules/hreflang-broken';
import { hreflangConflict } from './rules/hreflang-conflict';
import { hreflangInvalid } from './rules/hreflang-invalid';
import { hreflangNoReturn } from './rules/hreflang-no-return';
import { httpsMissing } from './rules/https-missing';
import { imageBroken } from './rules/image-broken';
import { imageHeavy } from './rules/image-heavy';
import { langInvalid } from './rules/lang-invalid';
import { langMissing } from './rules/lang-missing';
import { linkBroken } from './rules/link-broken';
import { linkEmpty } from './rules/link-empty';
import { linkMalformed } from './rules/link-malformed';
import { linkNofollow } from './rules/link-nofollow';
import { linkRedirectChain } from './rules/link-redirect-chain';
import { linkRedirectLoop } from './rules/link-redirect-loop';
import { linkRedirected } from './rules/link-redirected';
import { linkSoft404 } from './rules/link-soft-404';
import { linkToOwnComputer } from './rules/link-to-own-computer';
import { localBusinessInvalid } from './rules/local-business-invalid';
import { localBusinessMissing } from './rules/local-business-missing';
import { metaRefresh } from './rules/meta-refresh';
import { mixedContent } from './rules/mixed-content';
import { orphanPage } from './rules/orphan-page';
import { pageHeavy } from './rules/page-heavy';
import { pageNofollow } from './rules/page-nofollow';
import { phoneMismatch } from './rules/phone-mismatch';
import { profileLinkBroken } from './rules/profile-link-broken';
import { resourceBroken } from './rules/resource-broken';
import { robotsBlocksGoogle } from './rules/robots-blocks-google';
import { robotsBlocksStyles } from './rules/robots-blocks-styles';
import { sitemapInvalid } from './rules/sitemap-invalid';
import { sitemapListsCopy } from './rules/sitemap-lists-copy';
import { sitemapListsMissingPage } from './rules/sitemap-lists-missing-page';
import { sitemapListsNoindex } from './rules/sitemap-lists-noindex';
import { sitemapListsRedirect } from './rules/sitemap-lists-redirect';
import { sitemapMissing } from './rules/sitemap-missing';
import { sitemapOmitsPage } from './rules/sitemap-omits-page';
import { snippetForbidden } from './rules/snippet-forbidden';
import { socialImageBroken } from './rules/social-image-broken';
import { socialImageRelative } from './rules/social-image-relative';
import { socialTagsMissing } from './rules/social-tags-missing';
import { structuredDataInvalid } from './rules/structured-data-invalid';
import { structuredDataNoContext } from './rules/structured-data-no-context';
import { tapToCallMissing } from './rules/tap-to-call-missing';
import { tapToCallWrong } from './rules/tap-to-call-wrong';
import { textGarbled } from './rules/text-garbled';
import { titleDuplicate } from './rules/title-duplicate';
import { titleMissing } from './rules/title-missing';
import { titleMultiple } from './rules/title-multiple';
import { titlePlaceholder } from './rules/title-placeholder';
import { titleTooLong } from './rules/title-too-long';
import { titleTooShort } from './rules/title-too-short';
import { viewportFixedWidth } from './rules/viewport-fixed-width';
import { viewportMissing } from './rules/viewport-missing';
import { viewportNoZoom } from './rules/viewport-no-zoom';

export const rules: Rule[] = [
  addressMismatch,
  altFilename,
  altMissing,
  altPlaceholder,
  altTooLong,
  canonicalBroken,
  canonicalChain,
  canonicalConflict,
  canonicalInBody,
  canonicalInsecure,
  canonicalInvalid,
  canonicalMissing,
  canonicalNoindex,
  canonicalOtherSite,
  canonicalRedirected,
  canonicalToHome,
  compressionMissing,
  contentDuplicate,
  contentPlaceholder,
  contentThin,
  descriptionDuplicate,
  descriptionMissing,
  descriptionMultiple,
  descriptionPlaceholder,
  descriptionTooLong,
  descriptionTooShort,
  formInsecure,
  h1Empty,
  h1Missing,
  h1Multiple,
  headingSkipped,
  homeNoindex,
  hreflangBroken,
  hreflangConflict,
  hreflangInvalid,
  hreflangNoReturn,
  httpsMissing,
  imageBroken,
  imageHeavy,
  langInvalid,
  langMissing,
  linkBroken,
  linkEmpty,
  linkMalformed,
  linkNofollow,
  linkRedirectChain,
  linkRedirectLoop,
  linkRedirected,
  linkSoft404,
  linkToOwnComputer,
  localBusinessInvalid,
  localBusinessMissing,
  metaRefresh,
  mixedContent,
  orphanPage,
  pageHeavy,
  pageNofollow,
  phoneMismatch,
  profileLinkBroken,
  resourceBroken,
  robotsBlocksGoogle,
  robotsBlocksStyles,
  sitemapInvalid,
  sitemapListsCopy,
  sitemapListsMissingPage,
  sitemapListsNoindex,
  sitemapListsRedirect,
  sitemapMissing,
  sitemapOmitsPage,
  snippetForbidden,
  socialImageBroken,
  socialImageRelative,
  socialTagsMissing,
  structuredDataInvalid,
  structuredDataNoContext,
  tapToCallMissing,
  tapToCallWrong,
  textGarbled,
  titleDuplicate,
  titleMissing,
  titleMultiple,
  titlePlaceholder,
  titleTooLong,
  titleTooShort,
  viewportFixedWidth,
  viewportMissing,
  viewportNoZoom,
];
