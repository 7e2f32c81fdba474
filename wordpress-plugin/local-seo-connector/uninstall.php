<?php
/**
 * Deleting the plugin removes every fix. Deactivating it only hides them.
 */

defined( 'WP_UNINSTALL_PLUGIN' ) || exit;

require_once __DIR__ . '/store.php';

global $wpdb;
$pattern = $wpdb->esc_like( LocalSeoConnector\OPTION_PREFIX ) . '%';
array_map( 'delete_option', $wpdb->get_col( $wpdb->prepare( "SELECT option_name FROM $wpdb->options WHERE option_name LIKE %s", $pattern ) ) );
