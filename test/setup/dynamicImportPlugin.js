/** Rewrites `import(path)` to a deferred `require(path)`, since Jest runs CommonJS. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      const [source] = parentPath.node.arguments;
      parentPath.replaceWith(
        template.expression.ast`Promise.resolve(${source})
          .then((path) => require(path))
          .then((loaded) => (loaded.__esModule ? loaded : { ...loaded, default: loaded }))`,
      );
    },
  },
});
