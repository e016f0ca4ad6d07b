import { Refusal } from '../refusal';

/** The signed builds that may open this server's links in place of the browser. */
export interface PhoneApps {
  ios?: { teamId?: string; bundleId: string };
  android?: { fingerprints?: string[]; packageName: string };
}

export function appleAssociation({ ios }: PhoneApps = {}): object {
  if (!ios?.teamId) throw new Refusal('notFound');
  // The first match wins, so a dog's poster and picture stay in the browser.
  const components = [{ '/': '/d/*/?*', exclude: true }, { '/': '/d/*' }, { '/': '/app/*' }];
  return { applinks: { details: [{ appIDs: [`${ios.teamId}.${ios.bundleId}`], components }] } };
}

/** Android takes the paths from the app's own intent filter. */
export function androidStatements({ android }: PhoneApps = {}): object[] {
  if (!android?.fingerprints) throw new Refusal('notFound');
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: android.packageName,
        sha256_cert_fingerprints: android.fingerprints,
      },
    },
  ];
}
