const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

// Android's default of 6 MB would not hold ten years. A restore needs room for the old records and the new at once.
module.exports = config =>
    withGradleProperties(config, mod => {
        mod.modResults = [...mod.modResults.filter(item => item.key !== key), { type: 'property', key, value: '200' }];
        return mod;
    });
