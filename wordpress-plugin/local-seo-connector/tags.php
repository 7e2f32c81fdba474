<?php
/**
 * Finds tags in a page by position, so that every other byte can be left as it is.
 */

namespace LocalSeoConnector;

defined( 'ABSPATH' ) || exit;

const START_TAG = '~<!--|<([a-z][^\s/>]*+)((?:[^>=]++|=\s*+(?:"[^"]*+"|\'[^\']*+\')?+)*+)>~i';
const ATTRIBUTE = '~([^\s/=]++)(?:\s*+=\s*+(?|"([^"]*+)"|\'([^\']*+)\'|(\S*+)))?~';

/** Elements whose content is not markup of the page: a `<title>` in an SVG is not the page's. */
const OPAQUE = array( 'script', 'style', 'textarea', 'title', 'noscript', 'template', 'svg', 'iframe' );

/** Lists the start tags with one of the names. A title spans its text and its end tag too. */
function find_tags( string $html, array $names ): array {
	$tags = array();
	$at   = 0;
	while ( preg_match( START_TAG, $html, $match, PREG_OFFSET_CAPTURE, $at ) ) {
		$start  = $match[0][1];
		$at     = $start + strlen( $match[0][0] );
		$name   = strtolower( $match[1][0] ?? '' );
		$closer = null;
		if ( '' === $name ) {
			$closer = '~-->~';
			$at    -= 2;
		} elseif ( in_array( $name, OPAQUE, true ) && ! ( 'svg' === $name && '/' === $html[ $at - 2 ] ) ) {
			$closer = "~</$name\b[^>]*+>~i";
		}
		if ( $closer ) {
			if ( ! preg_match( $closer, $html, $end, PREG_OFFSET_CAPTURE, $at ) ) {
				break;
			}
			$at = $end[0][1] + strlen( $end[0][0] );
		}
		if ( in_array( $name, $names, true ) ) {
			$tags[] = array(
				'name'       => $name,
				'start'      => $start,
				'end'        => $at,
				'attributes' => attributes( $match[2][0], $match[2][1] ),
			);
		}
	}
	return $tags;
}

/** As in a browser, the first of two attributes with one name counts. */
function attributes( string $source, int $offset ): array {
	preg_match_all( ATTRIBUTE, $source, $matches, PREG_SET_ORDER | PREG_OFFSET_CAPTURE );
	$attributes = array();
	foreach ( $matches as $match ) {
		$attributes[ strtolower( $match[1][0] ) ] ??= array(
			'value' => trim( html_entity_decode( $match[2][0] ?? '', ENT_QUOTES | ENT_HTML5, 'UTF-8' ) ),
			'start' => $offset + $match[0][1],
			'end'   => $offset + $match[0][1] + strlen( $match[0][0] ),
		);
	}
	return $attributes;
}

function attribute( array $tag, string $name ): ?string {
	return $tag['attributes'][ $name ]['value'] ?? null;
}

/** Applies edits, each a start, an end and the text to put between them. */
function splice( string $html, array $edits ): string {
	sort( $edits );
	$result = '';
	$at     = 0;
	foreach ( $edits as list( $start, $end, $text ) ) {
		$result .= substr( $html, $at, $start - $at ) . $text;
		$at      = $end;
	}
	return $result . substr( $html, $at );
}
