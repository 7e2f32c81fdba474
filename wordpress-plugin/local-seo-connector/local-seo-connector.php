<?php
/**
 * Plugin Name:       Local SEO Connector
 * Description:       Shows the titles, descriptions, canonicals and alt text that you approve in Local SEO Dashboard. It never edits your posts or pages.
 * Version:           1.0.0
 * Requires at least: 5.6
 * Requires PHP:      7.4
 * License:           MIT
 * Update URI:        false
 */

namespace LocalSeoConnector;

defined( 'ABSPATH' ) || exit;

const VERSION = '1.0.0';

require __DIR__ . '/store.php';
require __DIR__ . '/rest.php';
require __DIR__ . '/tags.php';
require __DIR__ . '/output.php';

add_action( 'rest_api_init', __NAMESPACE__ . '\register_routes' );

// First in, so that our buffer is the outer one and sees what SEO plugins finally print.
add_action( 'template_redirect', __NAMESPACE__ . '\buffer_page', PHP_INT_MIN );
