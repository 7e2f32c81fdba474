<?php
/**
 * The administrator-only routes that the dashboard calls.
 */

namespace LocalSeoConnector;

use WP_Error;
use WP_REST_Request;

defined( 'ABSPATH' ) || exit;

function register_routes(): void {
	$is_administrator = fn() => current_user_can( 'manage_options' );
	$url              = array(
		'type'      => 'string',
		'pattern'   => '^https?://',
		'maxLength' => 4096,
	);
	$target           = array(
		'pageUrl'  => $url + array( 'required' => true ),
		'imageUrl' => array( 'type' => array( 'string', 'null' ) ) + $url,
		'kind'     => array(
			'type'     => 'string',
			'enum'     => array( 'metaTitle', 'metaDescription', 'canonical', 'altText' ),
			'required' => true,
		),
	);

	register_rest_route(
		'local-seo/v1',
		'/status',
		array(
			'methods'             => 'GET',
			'permission_callback' => $is_administrator,
			'callback'            => fn() => array( 'version' => VERSION ),
		)
	);

	register_rest_route(
		'local-seo/v1',
		'/fixes',
		array(
			array(
				'methods'             => 'GET',
				'permission_callback' => $is_administrator,
				'callback'            => __NAMESPACE__ . '\get_fix',
				'args'                => $target,
			),
			// Undo is a POST with a null value, since some hosts refuse PUT and DELETE.
			array(
				'methods'             => 'POST',
				'permission_callback' => $is_administrator,
				'callback'            => __NAMESPACE__ . '\set_fix',
				'args'                => $target + array(
					'value' => array(
						'type'      => array( 'string', 'null' ),
						'minLength' => 1,
						'maxLength' => 2048,
					),
				),
			),
		)
	);
}

function get_fix( WP_REST_Request $request ): array {
	$fix = read_fixes( $request['pageUrl'] )[ slot( $request['kind'], (string) $request['imageUrl'] ) ] ?? null;
	return array( 'value' => $fix['value'] ?? null );
}

function bare_host( string $url ): string {
	return preg_replace( '/^www\./', '', strtolower( (string) wp_parse_url( $url, PHP_URL_HOST ) ) );
}

function set_fix( WP_REST_Request $request ) {
	$page_url = $request['pageUrl'];
	$kind     = $request['kind'];
	$value    = $request['value'];
	$refuse   = fn( string $message ) => new WP_Error( 'local_seo_invalid', $message, array( 'status' => 400 ) );

	// Fixes are kept by path, so one meant for another host would land on the wrong page.
	if ( bare_host( $page_url ) !== bare_host( home_url() ) ) {
		return $refuse( 'That page is not part of this WordPress site.' );
	}
	if ( 'altText' === $kind && ! $request['imageUrl'] ) {
		return $refuse( 'Alt text needs the address of its image.' );
	}
	if ( 'canonical' === $kind && null !== $value && ! preg_match( '~^https?://~i', $value ) ) {
		return $refuse( 'A canonical must be an http or https address.' );
	}

	$fixes = read_fixes( $page_url );
	$slot  = slot( $kind, (string) $request['imageUrl'] );
	if ( null === $value ) {
		unset( $fixes[ $slot ] );
	} else {
		$fixes[ $slot ] = array( 'value' => $value );
	}
	save_fixes( $page_url, $fixes );

	// Page caches listen for this to drop their copy. It does not touch the post.
	clean_post_cache( url_to_postid( $page_url ) );

	return array( 'value' => $value );
}
