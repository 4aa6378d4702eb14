const { withEntitlementsPlist } = require('expo/config-plugins');

// Every notification is local, so the app has no use for the push entitlement.
module.exports = config =>
    withEntitlementsPlist(config, mod => {
        delete mod.modResults['aps-environment'];
        return mod;
    });
