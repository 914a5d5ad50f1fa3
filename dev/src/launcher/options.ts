import { Command, InvalidArgumentError } from 'commander';
import getPort from 'get-port';
import { isIPv4 } from 'node:net';
import { SetupError } from '../setup-error.js';

const DEFAULT_PORTS = { app: 8081, api: 3000, mailbox: 8025, provider: 8090 };

type Ports = typeof DEFAULT_PORTS;

export interface DevOptions {
  ports: Ports;
  /** This computer's address as a phone reaches it. Without it, everything stays on loopback. */
  lanAddress?: string;
  /** The address that servers bind to. */
  listenHost: string;
  shouldReset: boolean;
}

function parsePort(value: string): number {
  const port = Number(value);
  if (Number.isInteger(port) && port >= 1 && port <= 65_535) return port;
  throw new InvalidArgumentError('Expected an integer from 1 to 65535.');
}

function parseAddress(value: string): string {
  if (isIPv4(value)) return value;
  throw new InvalidArgumentError('Expected an IPv4 address.');
}

export function parseOptions(): DevOptions {
  const command = new Command('npm run dev --')
    .option(
      '--lan <address>',
      "accept phones that connect to this computer's address",
      parseAddress,
    )
    .option('--reset', 'drop the development database and seed it again', false);
  for (const [name, port] of Object.entries(DEFAULT_PORTS)) {
    command.option(`--${name}-port <port>`, `port of the ${name}`, parsePort, port);
  }
  const values = command.parse().opts();
  const portEntries = Object.keys(DEFAULT_PORTS).map(name => [name, values[`${name}Port`]]);
  return {
    ports: Object.fromEntries(portEntries),
    lanAddress: values.lan,
    listenHost: values.lan ? '0.0.0.0' : '127.0.0.1',
    shouldReset: values.reset,
  };
}

export async function assertPortsAreFree(ports: Ports): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const freePort = await getPort({ port });
    if (freePort !== port) {
      throw new SetupError(
        `Port ${port} is not available for the ${name}. Stop the program that uses it, or run:\n` +
          `  npm run dev -- --${name}-port ${freePort}`,
      );
    }
  }
}

/** The URL for a browser on this computer. */
export function getLocalUrl({ ports }: DevOptions, name: keyof Ports): string {
  return `http://localhost:${ports[name]}`;
}

/** The URL that a phone can reach as well, if `lanAddress` is set. */
export function getPublicUrl({ ports, lanAddress }: DevOptions, name: keyof Ports): string {
  return `http://${lanAddress ?? 'localhost'}:${ports[name]}`;
}
