// babel-jest, with one cache for both platforms. By itself, Jest would compile
// all of React Native a second time for Android.
const fs = require('node:fs');
const path = require('node:path');
const babel = require('babel-jest').createTransformer();

module.exports = {
  ...babel,
  process(source, file, options) {
    const key = babel.getCacheKey(source, file, {...options, configString: ''});
    const folder = path.join(options.config.cacheDirectory, 'both-platforms');
    const kept = path.join(folder, key);
    if (fs.existsSync(kept)) return JSON.parse(fs.readFileSync(kept, 'utf8'));

    const result = babel.process(source, file, options);
    // Renamed into place, so that another worker never reads half of it.
    const draft = `${kept}.${process.pid}`;
    fs.mkdirSync(folder, {recursive: true});
    fs.writeFileSync(draft, JSON.stringify(result));
    fs.renameSync(draft, kept);
    return result;
  },
};
