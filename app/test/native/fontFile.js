// Metro turns an imported font into the number of an asset.
module.exports = 1;
