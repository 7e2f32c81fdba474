<?php
/**
 * Puts a page's fixes into its finished HTML. Filters would not do: WordPress has no description or
 * archive canonical to filter, and each SEO plugin has filters of its own.
 */

namespace LocalSeoConnector;

use WP_Http;

defined( 'ABSPATH' ) || exit;

const HEAD_TAGS = array(
	'metaTitle'       => '<title>%s</title>',
	'metaDescription' => '<meta name="description" content="%s" />',
	'canonical'       => '<link rel="canonical" href="%s" />',
);

/** Lazy loaders keep the real address outside `src`. */
const IMAGE_SOURCES = array( 'data-src', 'data-lazy-src', 'data-original', 'data-lazy', 'nitro-lazy-src', 'src' );

function buffer_page(): void {
	$url   = preg_replace( '~(?<=[^/:])/.*~', '', home_url() ) . wp_unslash( $_SERVER['REQUEST_URI'] ?? '/' );
	$fixes = read_fixes( $url );
	if ( ! $fixes || is_404() || is_feed() ) {
		return;
	}
	// What a signed-in person sees may differ from the public page.
	$is_public = ! is_user_logged_in();
	$html      = '';

	ob_start(
		function ( string $chunk, int $phase ) use ( $url, $fixes, $is_public, &$html ) {
			// Some themes flush early; the page is rewritten whole.
			$html .= $phase & PHP_OUTPUT_HANDLER_CLEAN ? '' : $chunk;
			if ( ! ( $phase & PHP_OUTPUT_HANDLER_FINAL ) ) {
				return '';
			}
			list( $page, $noted ) = apply_fixes( $html, $url, $fixes );
			if ( $is_public && $noted !== $fixes ) {
				save_replaced( $url, $fixes, $noted );
			}
			return $page;
		}
	);
}

/** Returns the new HTML, and the fixes with what each replaces noted. */
function apply_fixes( string $html, string $url, array $fixes ): array {
	$tags       = find_tags( $html, array( 'head', 'title', 'meta', 'link', 'img' ) );
	$head_start = head_start( $tags );
	if ( null === $head_start ) {
		return array( $html, $fixes );
	}
	$by_slot = array();
	foreach ( $tags as $tag ) {
		$by_slot[ slot_of( $tag, $url, $fixes ) ][] = $tag;
	}

	$edits = array();
	foreach ( $fixes as $slot => $fix ) {
		$found   = $by_slot[ $slot ] ?? array();
		$printed = md5( serialize( array_unique( array_map( fn( $tag ) => own_value( $tag, $html ), $found ) ) ) );

		// The site prints something else than it did: the owner has changed it, and theirs wins.
		if ( ( $fixes[ $slot ]['replaces'] ??= $printed ) !== $printed ) {
			continue;
		}
		// esc_attr() would leave a typed "&amp;" to be read as "&".
		$value = htmlspecialchars( $fix['value'], ENT_QUOTES | ENT_SUBSTITUTE, 'UTF-8' );
		if ( isset( HEAD_TAGS[ $slot ] ) ) {
			$edits[] = array( $head_start, $head_start, "\n" . sprintf( HEAD_TAGS[ $slot ], $value ) );
			foreach ( $found as $tag ) {
				$edits[] = array( $tag['start'], $tag['end'], '' );
			}
		} else {
			array_push( $edits, ...alt_edits( $found, $value ) );
		}
	}
	return array( splice( $html, $edits ), $fixes );
}

/** Before anything that could end the head early, but after a leading charset. */
function head_start( array $tags ): ?int {
	if ( 'head' !== ( $tags[0]['name'] ?? '' ) ) {
		return null;
	}
	return $tags[ isset( $tags[1]['attributes']['charset'] ) && 'meta' === $tags[1]['name'] ? 1 : 0 ]['end'];
}

function slot_of( array $tag, string $page_url, array $fixes ): string {
	switch ( $tag['name'] ) {
		case 'title':
			return 'metaTitle';
		case 'meta':
			return 'description' === strtolower( attribute( $tag, 'name' ) ?? '' ) ? 'metaDescription' : '';
		case 'link':
			return preg_match( '/(^|\s)canonical(\s|$)/i', attribute( $tag, 'rel' ) ?? '' ) ? 'canonical' : '';
		case 'img':
			foreach ( IMAGE_SOURCES as $name ) {
				$slot = slot( 'altText', WP_Http::make_absolute_url( attribute( $tag, $name ) ?? '', $page_url ) );
				if ( isset( $fixes[ $slot ] ) ) {
					return $slot;
				}
			}
	}
	return '';
}

/** What the theme, an SEO plugin or the post itself put in a tag. */
function own_value( array $tag, string $html ): ?string {
	$holders = array(
		'meta' => 'content',
		'link' => 'href',
		'img'  => 'alt',
	);
	return 'title' === $tag['name']
		? substr( $html, $tag['start'], $tag['end'] - $tag['start'] )
		: attribute( $tag, $holders[ $tag['name'] ] );
}

/** Where an image appears twice and only one copy lacks alt text, the other keeps its own. */
function alt_edits( array $images, string $value ): array {
	$edits = array();
	foreach ( array_filter( $images, fn( $tag ) => null === attribute( $tag, 'alt' ) ) ?: $images as $tag ) {
		$alt        = $tag['attributes']['alt'] ?? null;
		$after_name = $tag['start'] + strlen( '<img' );
		$edits[]    = $alt
			? array( $alt['start'], $alt['end'], "alt=\"$value\"" )
			: array( $after_name, $after_name, " alt=\"$value\"" );
	}
	return $edits;
}
