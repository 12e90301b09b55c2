import { type Provider, PROVIDERS } from '@coached/domain/devices/connection';
import { bool, cleanEnv, makeValidator, str, url, type ValidatorSpec } from 'envalid';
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

const GARMIN = { GARMIN_ENTERPRISE: bool({ default: false }) };

const pathSecret = makeValidator((text) => {
  if (/^[\w-]{32,100}$/.test(text)) return text;
  throw new Error('Use 32 to 100 random letters and digits');
});

function credentialVariables(
  environment: NodeJS.ProcessEnv,
  name: string,
): Record<string, ValidatorSpec<string>> {
  if (!environment[`${name}_CLIENT_ID`]) return {};
  return {
    [`${name}_CLIENT_SECRET`]: str({ desc: `${name}_CLIENT_ID needs it` }),
    [`${name}_URL`]: url({ default: '' }),
  };
}

/** They are checked with all the other settings, so that every problem is named at once. */
export function deviceVariables(
  environment: NodeJS.ProcessEnv,
): Record<string, ValidatorSpec<unknown>> {
  const credentials = PROVIDERS.flatMap((provider) =>
    Object.entries(credentialVariables(environment, provider.toUpperCase())),
  );
  return {
    ...Object.fromEntries(credentials),
    WEBHOOK_SECRET:
      credentials.length > 0
        ? pathSecret({ desc: "It guards the address of the providers' notifications" })
        : str({ default: '' }),
    ...GARMIN,
  };
}

function credentialsOf(environment: NodeJS.ProcessEnv, name: string): Credentials | undefined {
  const {
    [`${name}_CLIENT_ID`]: clientId,
    [`${name}_CLIENT_SECRET`]: clientSecret = '',
    [`${name}_URL`]: baseUrl = '',
  } = environment;
  return clientId ? { clientId, clientSecret, baseUrl: trimEnd(baseUrl, '/') } : undefined;
}

export function readDeviceSettings(environment: NodeJS.ProcessEnv): DeviceSettings {
  return {
    credentials: Object.fromEntries(
      PROVIDERS.map((provider) => [provider, credentialsOf(environment, provider.toUpperCase())]),
    ),
    webhookSecret: environment.WEBHOOK_SECRET ?? '',
    garminEnterprise: cleanEnv(environment, GARMIN).GARMIN_ENTERPRISE,
  };
}
