// People also say "do not call" in their own words. These are too loose to mark a door, and enough to ask.

function oneOf(words: string): string {
  return `(?:${words.replace(/\s+/g, '|').replace(/_/g, ' ')})`;
}

const NOT = oneOf("no[nt]? (?:do|does|wo)n['’]?t never stop n[aã]o nunca ne pas nicht nie keine?n?");
/** "Not home, call back" refuses nothing. */
const HARMLESS =
  oneOf(`(?:at_|e[nm]_|in_|a_|zu_)?(?:home|casa|hause) in one answer number buzzer yet forget hesitate
  worry be problem esta[bv]an? angetroffen andar`);
/** The starts of words for calling, coming back and wanting, and for those who call. */
const CALLING =
  oneOf(`call knock visit retur come back want wish welcome contact trespass solicit jw jeho witness
  relig quier dese v(?:ol|uel)[vt] regres llam to[cq][au] molest test[ie][gm] quer bat[ae] veu souhait
  re(?:ven|tourn) t[eé]moin vuol vogl desider besuch komm w[uü]nsch zeug`);
const REFUSING =
  oneOf(`refus rechaz recus rifiut verweiger h?ostil opp?os[eé] proh?ib interdi (?:haus)?verbot vietat
  unerw[uü]nscht gesperrt avoid evit[ae]r skip_(?:th|it|ho) (?:keep|stay)_(?:away|out|off) opt(?:ed)?.out
  off.(?:limits|the_list) elders?_only`);
/** A bare prohibition, whatever its verb: "do not stop", "no timbrar", "nicht betreten". */
const FORBIDDING = `(?:^|[,.;:(…] ?|\\d |please )(?:(?:do not|don['’]?t) (?!${HARMLESS}\\b)|(?:no|n[aã]o|ñ|non|ne pas|ne plus|nicht) (?!${HARMLESS}\\b)[^ ]*(?:[aei]re?|en)\\b)`;

const REFUSAL = new RegExp(
  `\\b(?:${NOT} (?!${HARMLESS}\\b)(?:[^ ,.;:!…]+ ){0,3}${CALLING}|${REFUSING})|${FORBIDDING}|^nv\\b|❌`,
  'i',
);

export function hintsAtRefusal(text: string): boolean {
  return REFUSAL.test(text);
}
