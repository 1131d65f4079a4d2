// Metro turns a required model file into an asset's number.
module.exports = 1;
