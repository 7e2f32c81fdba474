import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect, createServer, type AddressInfo, type NetConnectOpts } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { canRun } from '../../server/test/programs';

const run = promisify(execFile);
const SOURCE = '/usr/share/wordpress';
const MARIADB = '/usr/sbin/mariadbd';
const PLUGIN = fileURLToPath(new URL('../local-seo-connector', import.meta.url));

export const themes = { block: 'twentytwentythree', classic: 'twentytwentyone' };

const INSTALL =
  'sudo apt-get install --no-install-recommends wordpress wordpress-theme-twentytwentythree ' +
  'wordpress-theme-twentytwentyone php-cli php-mysql php-xml php-mbstring php-curl mariadb-server';

const needed = [
  MARIADB,
  '/usr/bin/php',
  ...Object.values(themes).map((theme) => `${SOURCE}/wp-content/themes/${theme}`),
];

export const canRunWordPress = (suite: string) => canRun(suite, needed.every(existsSync), INSTALL);

const config = (socket: string, url: string) => `<?php
define('DB_NAME', 'wp'); define('DB_USER', 'root'); define('DB_PASSWORD', '');
define('DB_HOST', 'localhost:${socket}'); define('DB_CHARSET', 'utf8mb4');
define('WP_HOME', '${url}'); define('WP_SITEURL', '${url}');
define('WP_ENVIRONMENT_TYPE', 'local'); define('WP_HTTP_BLOCK_EXTERNAL', true);
define('DISABLE_WP_CRON', true); define('AUTOMATIC_UPDATER_DISABLED', true);
define('FS_METHOD', 'direct');
$table_prefix = 'wp_';
require_once ABSPATH . 'wp-settings.php';`;

// The installer would request its own address and send mail.
const OFFLINE = `<?php
add_filter('pre_http_request', fn() => new WP_Error('offline', 'Offline'));
add_filter('pre_wp_mail', '__return_true');`;

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function untilListening(child: ChildProcess, address: NetConnectOpts) {
  while (child.exitCode === null) {
    const socket = connect(address);
    const isUp = await once(socket, 'connect').then(Boolean, () => false);
    socket.destroy();
    if (isUp) return;
    await sleep(50);
  }
  throw new Error(`${child.spawnfile} ended with status ${child.exitCode}`);
}

/** A real WordPress from Debian's packages, on a database and a port of its own. */
export async function startWordPress({ connector = true } = {}) {
  const dir = await mkdtemp(join(tmpdir(), 'wordpress-'));
  const [root, socket, port] = [join(dir, 'site'), join(dir, 'db.sock'), await freePort()];
  const url = `http://127.0.0.1:${port}`;
  const children: ChildProcess[] = [];

  async function serve(command: string, args: string[], address: NetConnectOpts) {
    const child = spawn(command, args, { stdio: 'ignore' });
    children.push(child);
    await untilListening(child, address);
  }

  async function close() {
    const running = children.filter((child) => child.exitCode === null && child.kill('SIGKILL'));
    await Promise.all(running.map((child) => once(child, 'exit')));
    await rm(dir, { recursive: true, force: true });
  }

  /** Runs PHP inside WordPress as its administrator, with `$input`, and gives what it returns. */
  async function php(code: string, input: unknown = null, prelude = '') {
    const script = `${prelude} require '${root}/wp-load.php';
      require_once ABSPATH . 'wp-admin/includes/admin.php';
      if (!wp_installing()) wp_set_current_user(1);
      echo json_encode((function ($input) { ${code} })(json_decode($argv[1], true)));`;
    const { stdout } = await run('php', ['-r', script, JSON.stringify(input)]);
    return JSON.parse(stdout);
  }

  /** Uploads and activates a zip, as Plugins, Add New does. */
  const installPlugin = (zip: string) =>
    php(
      `require_once ABSPATH . 'wp-admin/includes/class-wp-upgrader.php';
       $upgrader = new Plugin_Upgrader(new Automatic_Upgrader_Skin());
       $upgrader->install($input);
       activate_plugin($upgrader->plugin_info());`,
      zip,
    );

  try {
    const database = ['--no-defaults', `--datadir=${dir}/db`, `--user=${userInfo().username}`];
    await Promise.all([
      run('mariadb-install-db', [
        ...database,
        '--auth-root-authentication-method=normal',
        '--skip-test-db',
      ]),
      // Debian's tree is full of relative links.
      run('cp', ['-rL', SOURCE, root]),
    ]);
    await serve(MARIADB, [...database, `--socket=${socket}`, '--skip-networking'], {
      path: socket,
    });
    await run('mariadb', ['--no-defaults', '-S', socket, '-uroot', '-e', 'create database wp']);
    await writeFile(join(root, 'wp-config.php'), config(socket, url));
    await mkdir(join(root, 'wp-content/mu-plugins'), { recursive: true });
    await writeFile(join(root, 'wp-content/mu-plugins/offline.php'), OFFLINE);
    if (connector) {
      await cp(PLUGIN, join(root, 'wp-content/plugins/local-seo-connector'), { recursive: true });
    }
    const password: string = await php(
      `require_once ABSPATH . 'wp-admin/includes/upgrade.php';
       wp_install('Sample Bakery', 'admin', 'admin@bakery.example', true, '', 'sample-password');
       update_option('permalink_structure', '/%postname%/');
       return WP_Application_Passwords::create_new_application_password(1, ['name' => 'Test'])[0];`,
      null,
      `define('WP_INSTALLING', true);`,
    );
    await php(
      `flush_rewrite_rules(false);
       if ($input) activate_plugin('local-seo-connector/local-seo-connector.php');`,
      connector,
    );
    await serve('php', ['-S', `127.0.0.1:${port}`, '-t', root], { host: '127.0.0.1', port });
    return { url, root, username: 'admin', password, php, installPlugin, close };
  } catch (error) {
    await close();
    throw error;
  }
}
