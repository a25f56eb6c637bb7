// WebKit and Firefox under WebDriver. Playwright drives only its own builds of them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Builder } from 'selenium-webdriver';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { vi } from 'vitest';

const quietFirefox = {
  'app.normandy.enabled': false,
  'app.update.disabledForTesting': true,
  'browser.newtabpage.enabled': false,
  'browser.region.network.url': '',
  'browser.safebrowsing.downloads.remote.enabled': false,
  'datareporting.healthreport.uploadEnabled': false,
  'datareporting.policy.dataSubmissionEnabled': false,
  'datareporting.usage.uploadEnabled': false,
  'dom.push.connection.enabled': false,
  'extensions.getAddons.cache.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'extensions.update.enabled': false,
  'media.gmp-manager.updateEnabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.dns.disabled': true,
  'network.proxy.allow_bypass': false,
  'network.proxy.failover_direct': false,
  'network.trr.mode': 5,
  'services.settings.server': 'data:,#remote-settings-dummy/v1',
  'toolkit.telemetry.enabled': false,
};

const engines = {
  webkit: {
    command: (port) => ['xvfb-run', '--auto-servernum', 'WebKitWebDriver', `--port=${port}`],
    // There is no graphics card, and drawing as if there were takes most of the time.
    env: { WEBKIT_DISABLE_COMPOSITING_MODE: '1', NO_AT_BRIDGE: '1' },
    capabilities: { browserName: 'MiniBrowser' },
  },
  firefox: {
    command: (port) => ['geckodriver', `--port=${port}`, '--websocket-port=0'],
    // A released Firefox otherwise ignores `services.settings.server`.
    env: { MOZ_REMOTE_SETTINGS_DEVTOOLS: '1', MOZ_CRASHREPORTER_DISABLE: '1' },
    capabilities: { browserName: 'firefox', 'moz:firefoxOptions': { args: ['-headless'], prefs: quietFirefox } },
  },
};

export const engineNames = Object.keys(engines);

/** Starts a browser with an empty profile. All that is not for this machine goes to a proxy that hangs up. */
export async function startBrowser(name) {
  const { command, env, capabilities } = engines[name];
  const home = await mkdtemp(join(tmpdir(), `timesheet-${name}-`));
  const deadEnd = createServer((socket) => socket.destroy());
  await once(deadEnd.listen(0, '127.0.0.1'), 'listening');
  const nowhere = `127.0.0.1:${deadEnd.address().port}`;
  const proxy = { proxyType: 'manual', httpProxy: nowhere, sslProxy: nowhere, noProxy: ['127.0.0.1'] };

  const port = await findFreePort('127.0.0.1');
  const [program, ...args] = command(port);
  const server = spawn(program, args, {
    detached: true,
    stdio: 'ignore',
    env: { PATH: process.env.PATH, HOME: home, TMPDIR: home, LANG: 'C.UTF-8', TZ: 'Europe/Istanbul', ...env },
  });
  await once(server, 'spawn');

  let driver;
  async function stop() {
    await driver?.quit().catch(() => undefined);
    deadEnd.close();
    if (server.exitCode === null) process.kill(-server.pid);
    await rm(home, { recursive: true, force: true, maxRetries: 5 });
  }
  try {
    const url = `http://127.0.0.1:${port}`;
    await vi.waitFor(() => fetch(`${url}/status`), 30_000);
    driver = await new Builder()
      .disableEnvironmentOverrides()
      .usingServer(url)
      .withCapabilities({ ...capabilities, proxy })
      .build();
    await driver.manage().window().setRect({ width: 1280, height: 900 });
    return { driver, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
