/** Groups of elements from the HTML standard's parsing rules (section 13.2.6). */

const names = (list: string) => new Set(list.trim().split(/\s+/));

export const headings = names('h1 h2 h3 h4 h5 h6');

export const voidElements = names(`
  area base basefont bgsound br col embed frame hr img input keygen link meta param source track wbr
`);

/** They hold text, never markup. That goes for `noscript` too, with scripting on. */
export const rawTextElements = names(
  'script style title textarea noscript iframe noembed noframes xmp',
);

/** Any other start tag ends the head. */
export const headElements = names(`
  base basefont bgsound link meta title noscript noframes style script template
`);

export const closesParagraph = names(`
  address article aside blockquote center details dialog dir div dl fieldset figcaption figure
  footer header hgroup main menu nav ol p search section summary ul h1 h2 h3 h4 h5 h6 pre listing
  form li dd dt plaintext table hr xmp
`);

export const tableParts = names('caption colgroup col tbody thead tfoot tr td th');

/** An end tag cannot close anything outside the nearest of these. */
export const scopes = names('applet caption table td th marquee object template');

/** An inline element's end tag cannot close these. */
export const structural = new Set([...closesParagraph, ...tableParts, ...scopes, 'button']);

export const formatting = names('a b big code em font i nobr s small strike strong tt u');

/** These end an unclosed `<svg>` or `<math>`. */
export const leavesForeign = names(`
  b big blockquote body br center code dd div dl dt em embed h1 h2 h3 h4 h5 h6 head hr i img li
  listing menu meta nobr ol p pre ruby s small span strong strike sub sup table tt u ul var
`);

/** SVG and MathML elements whose children are HTML again. */
export const holdsHtml = names('foreignobject desc title mi mo mn ms mtext');

/** Their text is not part of what a visitor reads. */
export const unrendered = names(`
  script style title desc select datalist video audio canvas
`);
