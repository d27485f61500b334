const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const policies = {
  main: '<base-config cleartextTrafficPermitted="false"/>',
  // A debug build loads its code from Metro over HTTP, and trusts the demo's CA once it is installed on the phone.
  debug: `<base-config cleartextTrafficPermitted="true"/>
  <debug-overrides><trust-anchors><certificates src="user"/></trust-anchors></debug-overrides>`,
};

/** Gives Android's release and debug builds a network policy each. */
module.exports = function withNetworkSecurity(app) {
  const named = withAndroidManifest(app, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });
  const writePolicies = async (mod) => {
    for (const [sourceSet, policy] of Object.entries(policies)) {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(
        path.join(folder, 'network_security_config.xml'),
        `<network-security-config>\n  ${policy}\n</network-security-config>\n`,
      );
    }
    return mod;
  };
  return withDangerousMod(named, ['android', writePolicies]);
};
