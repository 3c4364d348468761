export default { tabs: { Health: '健康' } };
