// Metro turns an imported font into an asset number.
module.exports = 1;
