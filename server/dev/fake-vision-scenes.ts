import type { Language } from '../src/http/schemas.js';

export interface Scene {
  /** The base name of the JPEG in the repository's dev/scenes directory. */
  name: string;
  serviceCode: string;
  attributes: Record<string, string>;
  descriptions: Record<Language, string>;
}

/** The fake model's answer for each sample scene. The codes and keys are the fake city's. */
export const SCENES: Scene[] = [
  {
    name: 'graffiti',
    serviceCode: 'input:Graffiti',
    attributes: { 'input.graffiti.Request_type': 'building' },
    descriptions: {
      en: 'Large pink and yellow spray-painted letters and several black tags on the roll-up shutter of a storefront, at street level.',
      es: 'Letras grandes pintadas con aerosol rosa y amarillo y varias firmas negras en la cortina metálica de un local, al nivel de la calle.',
      'zh-Hant': '臨街店面的捲閘門上有大片粉紅色和黃色噴漆字樣，以及多處黑色塗鴉簽名。',
      fil: 'May malalaking letrang ini-spray na kulay rosas at dilaw at ilang itim na tag sa roll-up na pinto ng isang tindahan sa tabi ng kalye.',
    },
  },
  {
    name: 'mattress',
    serviceCode: 'input:Street Cleaning',
    attributes: { 'input.cleaning.Nature_of_request': 'mattress' },
    descriptions: {
      en: 'A stained mattress is leaning against a wall, with two trash bags and a cardboard box beside it. They block part of the sidewalk.',
      es: 'Hay un colchón manchado apoyado contra una pared, junto a dos bolsas de basura y una caja de cartón. Bloquean parte de la acera.',
      'zh-Hant': '一張有污漬的床墊靠在牆邊，旁邊有兩袋垃圾和一個紙箱，阻擋了部分人行道。',
      fil: 'May mantsadong kutson na nakasandal sa pader, katabi ang dalawang supot ng basura at isang karton. Nakaharang ang mga ito sa bahagi ng bangketa.',
    },
  },
  {
    name: 'pothole',
    serviceCode: 'input:Pothole & Street Issues',
    attributes: { 'input.pothole.Nature_of_request': 'pavement_defect' },
    descriptions: {
      en: 'A pothole about three feet wide in the traffic lane. The pavement around it is cracked and breaking up.',
      es: 'Hay un bache de unos tres pies de ancho en el carril de circulación. El pavimento a su alrededor está agrietado y se está deshaciendo.',
      'zh-Hant': '行車道上有一個約三英尺寬的坑洞，周圍的路面已經龜裂破碎。',
      fil: 'May lubak na mga tatlong talampakan ang lapad sa daanan ng sasakyan. Bitak-bitak at nadudurog na ang kalsada sa paligid nito.',
    },
  },
  {
    name: 'fallen-branch',
    serviceCode: 'PW:BUF:Tree Maintenance',
    attributes: { 'oform.pw_tree_maintenance.Request_type': 'fallen_tree' },
    descriptions: {
      en: 'A large limb has torn off a street tree and lies across the sidewalk in front of a yellow house. Pedestrians cannot pass.',
      es: 'Una rama grande se desprendió de un árbol y quedó atravesada en la acera frente a una casa amarilla. Los peatones no pueden pasar.',
      'zh-Hant': '行道樹的一根大樹枝斷落，橫倒在一棟黃色房屋前的人行道上，行人無法通過。',
      fil: 'Nabali ang malaking sanga ng puno sa kalye at nakahambalang sa bangketa sa harap ng dilaw na bahay. Hindi makadaan ang mga naglalakad.',
    },
  },
  {
    name: 'blocked-bike-lane',
    serviceCode: 'input:Illegal Parking',
    attributes: { Nature_of_request: 'Blocking_Bicycle_Lane' },
    descriptions: {
      en: 'A white delivery van is parked in the green bike lane and blocks its full width, so cyclists must merge into traffic.',
      es: 'Una camioneta blanca de reparto está estacionada en la ciclovía verde y la bloquea por completo, así que los ciclistas deben pasar al tráfico.',
      'zh-Hant': '一輛白色送貨車停在綠色自行車道上，完全阻擋車道，騎車的人只能駛入車流。',
      fil: 'Nakaparada ang isang puting delivery van sa berdeng bike lane at nakaharang sa buong lapad nito, kaya napipilitang sumabay sa trapiko ang mga siklista.',
    },
  },
  {
    name: 'broken-bench',
    serviceCode: 'PW:BSM:Damage Property',
    attributes: { 'oform.pw_damaged_property.Nature_of_request': 'benches_on_sidewalk' },
    descriptions: {
      en: 'A public bench has snapped wooden slats in its seat and back. The splintered ends are exposed, and it cannot be used.',
      es: 'Una banca pública tiene tablas de madera rotas en el asiento y el respaldo. Las astillas están expuestas y no se puede usar.',
      'zh-Hant': '一張公共長椅的座位和靠背木條斷裂，尖銳的斷口外露，無法使用。',
      fil: 'Bali ang mga tabla sa upuan at sandalan ng isang pampublikong bangko. Nakalitaw ang matutulis na dulo, at hindi ito magamit.',
    },
  },
];
