#!/usr/bin/env bash
# Regenerates the UK and Ireland extracts in this directory from Natural Earth's 1:10m shapefiles.
set -euo pipefail

source_directory=${1:?Usage: extract.sh <directory that contains cultural/ and physical/>}
output_directory=$(dirname "$0")

extract_layer() {
  local shapefile_name=$1 layer_name=$2
  shift 2
  # The two erased boxes are the coast of France.
  npx --yes mapshaper@0.6.121 "$source_directory/$shapefile_name.shp" \
    -clip bbox=-11,49.8,2,61 -erase bbox=1.45,49,3,51.1 -erase bbox=-1,49,3,50.4 "$@" \
    -o "$output_directory/$layer_name.geojson" geojson-type=FeatureCollection precision=0.0001 force
}

# Road numbers are dropped because many are wrong: the M6, for example, is numbered M74.
extract_layer cultural/ne_10m_roads roads -filter 'featurecla == "Road"' \
  -each 'highway = expressway ? "motorway" : type == "Road" ? "primary" : "trunk"' \
  -filter-fields highway
extract_layer cultural/ne_10m_railroads railways -filter 'featurecla == "Railroad"' -drop fields='*'
extract_layer cultural/ne_10m_urban_areas urban-areas -drop fields='*'
extract_layer physical/ne_10m_rivers_lake_centerlines rivers -drop fields='*'
extract_layer physical/ne_10m_lakes lakes -drop fields='*'
