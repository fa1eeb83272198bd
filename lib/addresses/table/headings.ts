import { mentionsDoNotCall } from '../words/doNotCall';
import { plain, squashed, tidy, wordSet } from '../words/plain';
import type { Job } from './jobs';

/**
 * What a heading says of its column. Beyond the jobs, some leave it to the values:
 * `count` is a house number or a row's number, `state` a status or a province, `date` any date,
 * and `division` a unit or some larger place.
 * A `streetKind` ("Calle") or a `suffix` ("a") is one part of a street or number.
 * A `district` stands in for a missing town, and a `territoryId` for a missing name and number.
 */
export type Sense =
  Job | 'count' | 'state' | 'date' | 'division' | 'streetKind' | 'suffix' | 'district' | 'territoryId';

/** English, Spanish, Portuguese, French, German and Italian, without accents, spaces or "de". */
const HEADINGS: Record<Sense, string> = {
  street: `street streets streetname road roadname calle calles nombrecalle nombrevia vialidad rua nomerua
    logradouro rue voie nomrue nomvoie libellevoie strasse str strassenname via strada nomevia`,
  number: `house houses housenumber houseno housenum housenr house# hno streetnumber streetno street# door
    doornumber doorno buildingnumber addressnumber housenamenumber housenumbername casa numerocasa nocasa ncasa
    numeroexterior noext numext numerocalle portal altura numeroporta nporta numerorue nrue numerovoie
    hausnummer hausnr hnr haus civico numerocivico ncivico numbers housenumbers numeros hausnummern civici`,
  count: '# n no nr num nro number numero nummer',
  address: `address addresses fulladdress streetaddress propertyaddress siteaddress homeaddress address1
    addressline1 direccion direcciones direccioncompleta domicilio callenumero endereco enderecos
    enderecocompleto morada adresse adresses adressen adressecomplete anschrift strassehausnummer strassenr
    strassehausnr indirizzo indirizzi`,
  unit: `unit unitnumber unitno unit# apartment apartmentnumber apartmentno apt aptno aptnumber apt# aptunit
    unitapt aptsuite flat flatnumber flatno suite apartamento apto ap depto
    dpto puerta interior numerointerior noint unidad complemento unidade appartement appt porte wohnung whg
    wohnungsnummer tur top appartamento interno bldg staircase escalera esc bloque torre bloco batiment bat
    escalier stiege aufgang scala`,
  division: 'address2 addressline2 departamento',
  floor: 'floor level storey piso planta andar etage stock stockwerk geschoss piano',
  streetKind:
    'streettype streetsuffix tipovia tipologradouro typevoie dir direction predir predirection postdir postdirection',
  suffix: 'suffix numbersuffix letter letra bis rep zusatz hausnummerzusatz hausnrzusatz esponente housename',
  status: `status addressstatus result outcome estatus situacion resultado situacao statut resultat ergebnis
    esito`,
  state: 'state estado etat zustand stato',
  doNotCall: 'nv',
  since: 'since desde depuis seit dal',
  date: 'date fecha data datum',
  territory: `territory territories territoryname terr territorio nombreterritorio nometerritorio territoire
    nomterritoire gebiet gebietsname`,
  territoryNumber: `territorynumber territoryno territorynum territory# terrno terr# mapnumber mapno
    numeroterritorio noterritorio nterritorio numterritorio territorionumero territorion numeroterritoire
    nterritoire noterritoire territoiren gebietsnummer gebietsnr gebietnr`,
  territoryId: 'territoryid idterritorio',
  category: `category categorycode territorytype territorycategory categoria tipoterritorio zonatipoterritorio
    categorie typeterritoire kategorie gebietsart gebietstyp`,
  town: `town city towncity citytown village locality municipality ciudad localidad municipio poblacion pueblo
    cidade localidade ville commune localite ort stadt gemeinde wohnort citta comune localita`,
  district: 'suburb neighbourhood neighborhood barrio colonia bairro quartier ortsteil stadtteil frazione',
  lat: 'lat latitude latitud breite breitengrad latitudine',
  lng: 'lng lon long longitude longitud lange laenge langengrad longitudine',
  pin: 'pin gps coordinates latlng latlong latlon coordenadas coordonnees koordinaten coordinate',
  note: `note notes comment comments remark remarks nota notas comentario comentarios observacion observaciones
    obs observacao observacoes anotacoes remarque remarques commentaire commentaires notiz notizen bemerkung
    bemerkungen anmerkung anmerkungen kommentar hinweis annotazioni osservazioni commenti`,
  none: `name names firstname lastname surname fullname householder resident owner phone phonenumber telephone
    tel mobile cell email nombre apellido apellidos telefono celular correo nome sobrenome morador telefone nom
    prenom portable vorname nachname telefon handy cognome cellulare zip zipcode postcode postalcode cp cep plz
    cap codigopostal codepostal country pais pays land province provincia id type tipo order ordem
    orden quadra manzana lastvisitat visitcount nothome notathome nh visited done`,
};

const SENSES = new Map(
  Object.entries(HEADINGS).flatMap(([sense, words]) =>
    [...wordSet(words)].map((word) => [word, sense as Sense] as const),
  ),
);
const SMALL_WORDS = / (?:de la|de|del|do|da|du|di|della|of|or|and|o|y|e|et|und|ou|&|\+) /g;
const STATUS_WORD = /^\D*(?:status|statut)\D*$/;
const DATE_WORD = /date|since|fecha|desde|data|depuis|datum|seit/;
const LONGEST_HEADING = 60;

function lookUp(heading: string): Sense | undefined {
  return SENSES.get(squashed(plain(heading).replace(/_/g, ' ').replace(SMALL_WORDS, ' ')));
}

export function senseOf(cell: string): Sense | undefined {
  if (cell === '' || cell.length > LONGEST_HEADING) return undefined;
  const heading = tidy(cell);
  const known = lookUp(heading) ?? lookUp(heading.replace(/ ?\(.*\)$/, ''));
  if (known) return known;
  const words = plain(heading);
  if (STATUS_WORD.test(words) && !mentionsDoNotCall(words)) return DATE_WORD.test(words) ? 'since' : 'status';
  // "DNC 2019" is a value, and "DNC (yes/no)" a heading.
  if (/\d/.test(words) || !mentionsDoNotCall(words.replace(DATE_WORD, ' ').replace(/^is|_/g, ' '))) {
    return undefined;
  }
  return DATE_WORD.test(words) ? 'since' : 'doNotCall';
}

export function isAddressSense(sense: Sense | undefined): boolean {
  return sense === 'street' || sense === 'address' || sense === 'number' || sense === 'count';
}
