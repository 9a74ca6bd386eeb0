import type { NoteFamily } from '../../../../shared/enums';

/**
 * Model-labelled. An entry is `Name` or `Name: alias, alias`, and ends at a semicolon or with its
 * line. The id is the name's slug, and banners store ids, so add an alias rather than rename.
 * Plurals, spacing and the words in qualifiers.ts need no alias.
 *
 * No family is "fruity": crisp and watery fruit is fresh, ripe and sweet fruit is gourmand.
 */
export const NOTE_TABLE: Record<NoteFamily, string> = {
  citrus: `
    Bergamot; Kumquat: calamondin, calamansi; Yuzu; Neroli; Litsea cubeba: may chang
    Bitter orange: bigarade, seville orange, chinotto
    Citron: cedrat, buddha's hand
    Citrus: citruses, citrus fruit, citric, hesperidic, citrus leaf, agrumes
    Grapefruit: blood grapefruit; Pomelo: honey pomelo
    Lemon: meyer lemon, primofiore lemon, lemon leaf, lemon tree, limoncello, lemonade
    Lemongrass: citronella, palmarosa
    Lime: key lime, kaffir lime, finger lime, lime leaf, limetta, caipirinha
    Mandarin: mandarin orange, blood mandarin, tangerine, clementine, satsuma, minneola tangelo
    Orange: valencia orange; Blood orange
    Petitgrain: petigrain, lemon petitgrain, orange leaf, mandarin leaf, mandarin orange leaf
    Verbena: vervain, lemon verbena, lemon vervain, lemon balm, melissa`,
  floral: `
    Acacia: black locust; Amaryllis: amarillys; Bellflower: campanula; Bluebell; Boronia
    Bougainvillea; Broom: genet; Camellia; Carnation: dianthus; Chamomile: camomile
    Champaca: champak; Chrysanthemum; Cornflower; Crocus: saffron blossom; Cyclamen; Dahlia; Daisy
    Datura; Edelweiss; Elderflower: elder; Frangipani: plumeria; Freesia; Gardenia; Hawthorn
    Almond blossom; Apple blossom; Cherry blossom: sakura; Pear blossom; Plum blossom
    Citrus blossom: lemon blossom, grapefruit blossom, mandarin orange blossom, bergamot blossom
    Floral notes: floral, flower, blossom, petal, cactus blossom, olive blossom, coffee blossom
    Fruit blossom: raspberry blossom, blackcurrant blossom, strawberry blossom, mango blossom
    Geranium: pelargonium, geranium leaf, rose geranium
    Ginger lily: ginger flower, ginger blossom, kahili ginger
    Heather; Heliotrope: heliotropin; Hibiscus; Honeysuckle; Hyacinth: hiacynth; Hydrangea
    Immortelle: everlasting flower, helichrysum
    Iris: orris, orris butter, iris butter, iris pallida, iris tingitana, violet root
    Jasmine: jasmin, jasmine sambac, sambac, sambac jasmine, jasminum grandiflorum, jasminum auriculatum
    Hedione: paradisone; Karo karounde; Lilac: syringa; Magnolia; Mignonette: reseda
    Lily: casablanca lily, tiger lily, madonna lily, stargazer lily, calla, calla lily, arum lily
    Lily of the valley: muguet, mahonial
    Linden blossom: linden, linden tree, lime blossom, lime linden blossom
    Lotus; Water lily: nymphaea, water hyacinth, aquatic flower, water flower
    Marigold: tagetes, pot marigold, calendula
    Mimosa: mimose, cassie, sweet acacia; Mock orange; Narcissus: jonquil, daffodil
    Night-blooming cereus: queen of the night, belle de nuit
    Oleander: nerium oleander; Osmanthus; Passion flower; Peony; Pittosporum; Poppy; Primrose
    Orange blossom: orange flower; Peach blossom: apricot blossom, nectarine blossom
    Orchid: tiger orchid, cattleya orchid; Vanilla orchid: vanilla blossom, vanilla flower
    Rose: damask rose, may rose, rose de mai, rosa centifolia, tea rose, musk rose, dog rose, eglantine rose, rosebud, rose oxide
    Rhododendron; Snowdrop; Stephanotis; Sunflower; Sweet pea; Tiaré: monoï; Tuberose; Tulip
    Tobacco flower: tobacco blossom; Violet: parma violet; Wallflower: gillyflower; Wisteria
    White flowers: white blossom, white floral; Ylang-ylang: ylang, cananga`,
  woody: `
    Amberwood: amber xtreme, ambrocenide, norlimbanol; Amyris; Birch; Cabreuva; Driftwood; Ebony
    Cashmere wood: cashmeran, cashmere, cashmir wood
    Cedar: cedarwood, cedar leaf, cedar needle; Thuja: arborvitae
    Cypress: nootka cypress; Hinoki: hinoki cypress
    Cypriol: nagarmotha, cypriol oil or nagarmotha
    Earthy notes: earthy, earth, soil, dirt, peat, mushroom; Truffle
    Fir: fir balsam, balsam fir, fir needle, spruce, hemlock
    Guaiac wood: guaiac, gaiac; Iso E Super; Mahogany; Oak; Olive wood: olive tree; Palo santo
    Oakmoss: moss, mossy, tree moss, lichen, evernyl, chypre
    Oud: agarwood, aoud, oudh, aloeswood, agarwood oud, wumu agarwood oud
    Papyrus; Patchouli: patchouly, patchouli leaf, akigalawood, clearwood
    Pine: pine needle, stone pine, maritime pine, conifer, coniferous
    Rosewood: palisander, palisander rosewood; Sandalwood: santal, javanol; Sequoia; Teak: teakwood
    Vetiver: vetyver; Woods: woody, woodsy, sycamore, kingwood, violet wood, lotus wood, jacaranda wood, almond wood, acacia wood, apple tree`,
  amber: `
    Amber: ambre, ambery, ambreine, oriental; Ambergris
    Ambroxan: ambrox, ambrox super, ambrofix, cetalox, orcanox
    Balsam: balsamic, gurjum balsam, gurjun balsam, copaiba balsam, copahu balm
    Benzoin: benzoin siam; Elemi; Myrrh; Opoponax: opopanax; Peru balsam; Tolu balsam: tolu, tolu balm
    Incense: frankincense, olibanum, olibanum frankincense, incense material, bakhoor
    Labdanum: cistus, rock rose; Resins: resinous, copal; Styrax: storax, liquidambar`,
  fresh: `
    Aldehydes: aldehydic; Camphor; Cucumber; Eucalyptus; Ice: snow, frost; Metallic notes: metallic, metal
    Apple: granny smith apple, fuji apple, gala apple, golden delicious apple, cripps pink apple
    Aquatic notes: aquatic, water, watery, dew, dew drop, rain, calone, cascalone
    Blackcurrant: cassis, currant; Redcurrant: white currant; Cranberry: lingonberry; Gooseberry
    Champagne: prosecco, sparkling wine; Gin: gin tonic, gin fizz, tonic water; Vodka
    Fresh notes: fresh; Grape; Guava; Kiwi; Lychee: litchi; Passion fruit: maracuja
    Lavender: lavandin, spike lavender, lavender flower, lavender blossom
    Linen: cotton, cotton flower, laundry, soap, soapy
    Marine notes: marine, sea, ocean, seawater, sea breeze, sea mist, sea spray, spindrift, iodine
    Melon: honeydew, honeydew melon, cantaloupe; Watermelon
    Mineral notes: mineral, stone, pebble, flint, sand, petrichor
    Mint: peppermint, spearmint, corn mint, nana mint, curly mint, mint leaf, menthol, mojito
    Ozonic notes: ozonic, ozone, air, oxygen; Solar notes: solar, salicylate
    Pear: nashi pear, williams pear, anjou pear; Pineapple; Pomegranate: grenadine; Quince
    Salt: salty, sea salt, fleur de sel; Seaweed: algae, irish moss, kelp, seagrass, fucus
    Starfruit: carambola, carambola star fruit; Dragon fruit: pitahaya`,
  gourmand: `
    Almond: almond milk, marzipan, amaretto, dragée; Apricot; Banana; Blueberry: bilberry
    Berries: forest fruit, red fruit, açaí, goji berry, mulberry; Cloudberry; Rose hip
    Blackberry: dewberry, boysenberry; Raspberry; Strawberry: woodland strawberry
    Candy: sweets, bubble gum, chewing gum, lokum, nougat, meringue; Marshmallow
    Caramel: toffee, butterscotch, dulce de leche, crème brûlée, maple syrup
    Cherry; Chestnut: marron glacé; Hazelnut; Nuts: nutty, walnut, macadamia, pecan; Pistachio; Sesame
    Chocolate: milk chocolate; Cocoa: cacao, cocoa butter; Praline
    Coconut: coconut milk; Coffee: espresso, mocha, cappuccino, cappucino, arabica coffee
    Cognac: brandy; Liqueur: liquor; Rum; Whisky: whiskey; Wine: port wine; Cola
    Cotton candy: candy floss, maltol, ethyl maltol; Sugar: cane sugar, sugar cane, sugar powder, rock sugar
    Date; Dried fruit: candied fruit, raisin, prune; Fig; Mango; Papaya; Persimmon; Tamarind
    Fruity notes: fruity, fruit; Gourmand notes: gourmand, sweet note; Tropical fruit: exotic fruit
    Grain: wheat, malt, bran, oat, barley, popcorn; Rice: basmati rice, rice steam
    Honey: acacia honey, honeycomb; Beeswax; Liquorice: licorice, glycyrrhiza glabra
    Milk: milky, cream, creamy, whipped cream, ice cream, custard, butter, lactone
    Pastry: cake, cupcake, biscuit, cookie, macaron, gingerbread, tiramisu, waffle
    Peach; Nectarine; Plum: mirabelle, mirabelle plum
    Tonka bean: tonka; Coumarin: liatris, liatris spicata
    Vanilla: vanille, vanillin, vanilla sugar, vanilla ice cream`,
  green: `
    Aloe vera: aloe; Angelica; Bamboo: bamboo leaf; Basil; Buchu; Cactus: agave; Clover
    Artemisia: mugwort, wormwood, absinth, absinthe, absinthe wormwood, vermouth, sagebrush; Davana
    Bay leaf: laurel, bay, bay rum; Cannabis: hemp; Carrot seed: carrot; Celery; Galbanum; Gentian
    Blackcurrant leaf: currant leaf, blackcurrant bud, currant bud, currant leaf and bud
    Fern: fougère; Fig leaf: fig tree, fig wood, fig milk; Grass: sweetgrass; Hay; Ivy; Myrtle
    Green notes: green, leaf, leaf green, foliage, stem, sap, plant juice, birch leaf, palm leaf, banana leaf
    Fruit leaves: pineapple leaf, raspberry leaf, strawberry leaf, pear leaf, apple leaf, blackberry leaf, grape leaf
    Herbs: herbal, herbaceous, aromatic, hyssop, parsley, dill; Marjoram: oregano
    Juniper: juniper berry; Mastic: lentisque, mastic or lentisque; Maté: maté tea, yerba maté
    Rhubarb: rhuburb, rhubarb leaf; Rosemary; Sage; Clary sage; Shiso: shiso leaf; Tarragon; Thyme
    Tea: tea leaf, earl grey tea, oolong tea, darjeeling tea, lapsang souchong tea, jasmine tea
    Green tea: matcha, matcha tea; Tea tree; Tomato leaf: tomato; Rose leaf; Violet leaf`,
  leather: `
    Leather: leathery, safraleine; Suede; Castoreum; Ink; Rubber
    Birch tar: tar, cade, cade juniper; Smoke: smoky, wood smoke, charred wood, gunpowder
    Tobacco: tobacco leaf, pipe tobacco`,
  musk: `
    Musk: musky, musc, deer musk, muscone, muscenone, skin
    White musk: helvetolide, habanolide, galaxolide, sylkolide, serenolide, cosmone
    Ambrette: musk mallow, ambrette musk mallow, ambrettolide, abelmoschus, hibiscus seed
    Animalic notes: animalic, animal, hyraceum, hyrax, costus; Civet: civettone
    Powdery notes: powdery, powder, talc, talcum, rice powder, lipstick`,
  spicy: `
    Allspice: pimento, pimento leaf; Anise: aniseed, star anise, fennel; Calamus; Caraway; Cardamom
    Chilli: chili, chili pepper, red pepper, bell pepper, paprika
    Cinnamon: cinnamon leaf, cassia; Clove: clove leaf; Coriander; Cumin; Fenugreek
    Ginger: galangal; Nutmeg: mace, nutmeg flower; Saffron; Spikenard: jatamansi
    Pepper: peppery, peppercorn, cubeb; Pink pepper: pink peppercorn; Sichuan pepper: timut pepper
    Spices: spicy, masala chai; Turmeric: curcuma, curcuma turmeric`,
};
