export default { tabs: { Health: '健康' }, health: { noneYet: 'まだありません' } };
