export default { tabs: { Health: 'Health' }, health: { noneYet: 'None yet' } };
