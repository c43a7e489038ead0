export default { getString: () => Promise.resolve('') };
