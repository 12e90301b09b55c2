import { type Provider, PROVIDERS } from '@coached/domain/devices/connection';
import { bool, cleanEnv, makeValidator, str, url } from 'envalid';
import { trimEnd } from 'es-toolkit';

export interface Credentials {
  clientId: string;
  clientSecret: string;
  /** Takes the place of all the provider's own hosts, or is empty. */
  baseUrl: string;
}

export interface DeviceSettings {
  credentials: Partial<Record<Provider, Credentials>>;
  webhookSecret: string;
  garminEnterprise: boolean;
}

const pathSecret = makeValidator((text) => {
  if (/^[\w-]{32,100}$/.test(text)) return text;
  throw new Error('Use 32 to 100 random letters and digits');
});

function credentialsOf(
  environment: NodeJS.ProcessEnv,
  provider: Provider,
): Credentials | undefined {
  const name = provider.toUpperCase();
  const clientId = environment[`${name}_CLIENT_ID`];
  if (!clientId) return undefined;
  const [secret, base] = [`${name}_CLIENT_SECRET`, `${name}_URL`];
  const { [secret]: clientSecret = '', [base]: baseUrl = '' } = cleanEnv(environment, {
    [secret]: str({ desc: `${name}_CLIENT_ID needs it` }),
    [base]: url({ default: '' }),
  });
  return { clientId, clientSecret, baseUrl: trimEnd(baseUrl, '/') };
}

export function readDeviceSettings(environment: NodeJS.ProcessEnv): DeviceSettings {
  const given = PROVIDERS.map(
    (provider) => [provider, credentialsOf(environment, provider)] as const,
  );
  const env = cleanEnv(environment, {
    WEBHOOK_SECRET: given.some(([, credentials]) => credentials)
      ? pathSecret({ desc: "It guards the address of the providers' notifications" })
      : str({ default: '' }),
    GARMIN_ENTERPRISE: bool({ default: false }),
  });
  return {
    credentials: Object.fromEntries(given),
    webhookSecret: env.WEBHOOK_SECRET,
    garminEnterprise: env.GARMIN_ENTERPRISE,
  };
}
