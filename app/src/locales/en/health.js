export default { tabs: { Health: 'Health' } };
