const { createHash } = require("node:crypto");

/** Like Metro, turns each asset into its own numeric module ID. */
module.exports = {
  process(_source, filePath) {
    const moduleId = createHash("sha1").update(filePath).digest().readUInt32BE();
    return { code: `module.exports = ${moduleId};` };
  },
};
