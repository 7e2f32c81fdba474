<?php
/**
 * Fixes live in one option per page, never in posts: saving a post can strip its iframes and scripts.
 */

namespace LocalSeoConnector;

defined( 'ABSPATH' ) || exit;

const OPTION_PREFIX = 'local_seo_connector_';

/** A page is its path and query. Campaign and click tags do not make it another page. */
function option_name( string $url ): string {
	list( $path, $query ) = array_pad( explode( '?', preg_replace( '~^https?://[^/?#]*|#.*$~i', '', $url ), 2 ), 2, '' );

	$pairs = preg_grep( '/^(utm_\w+|gclid|gbraid|wbraid|gad_\w+|fbclid|msclkid|srsltid)=|^$/i', explode( '&', $query ), PREG_GREP_INVERT );
	$pairs = array_map( 'urldecode', $pairs );
	sort( $pairs );

	return OPTION_PREFIX . md5( rawurldecode( $path ?: '/' ) . '?' . implode( '&', $pairs ) );
}

/** Names a fix within its page: the kind and, for alt text, the image. */
function slot( string $kind, string $image_url = '' ): string {
	return 'altText' === $kind ? 'altText ' . rawurldecode( preg_replace( '~^https?:~i', '', $image_url ) ) : $kind;
}

/**
 * A page's fixes by slot. Each has a `value` and, once it has been shown, `replaces`: a digest of
 * what the site itself printed there.
 */
function read_fixes( string $url ): array {
	return get_option( option_name( $url ), array() );
}

function save_fixes( string $url, array $fixes ): void {
	if ( $fixes ) {
		update_option( option_name( $url ), $fixes, false );
	} else {
		delete_option( option_name( $url ) );
	}
}

/** Notes what fixes replace, unless they were changed or undone while the page was being built. */
function save_replaced( string $url, array $read, array $noted ): void {
	global $wpdb;
	$name = option_name( $url );
	$wpdb->update(
		$wpdb->options,
		array( 'option_value' => maybe_serialize( $noted ) ),
		array(
			'option_name'  => $name,
			'option_value' => maybe_serialize( $read ),
		)
	);
	wp_cache_delete( $name, 'options' );
}
