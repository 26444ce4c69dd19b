import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polygon, Polyline, type LatLng } from 'react-native-maps';

import type { Point } from '@/src/records/schemas/land';

import type { MapRegion, MapShape, TileMap, TileMapProps } from '../tileMap';

/** As a fraction of the region's width: under half a pixel on a phone. */
const REGION_TOLERANCE = 0.001;
/** Google Maps anchors a marker at its bottom edge by default. Apple Maps centers it. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const convertToLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const convertToPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });

function isSameRegion(a: MapRegion, b: MapRegion): boolean {
  return (['latitude', 'longitude', 'longitudeDelta'] as const).every(
    (key) => Math.abs(a[key] - b[key]) <= a.longitudeDelta * REGION_TOLERANCE,
  );
}

function ShapeOverlay({ points, style, zIndex }: Omit<MapShape, 'key'> & { zIndex: number }): ReactNode {
  const { fillColor, ...stroke } = style;
  const coordinates = points.map(convertToLatLng);
  if (points.length < 3) return <Polyline coordinates={coordinates} zIndex={zIndex} {...stroke} />;
  return <Polygon coordinates={coordinates} zIndex={zIndex} fillColor={fillColor} {...stroke} />;
}

export function SatelliteMap(props: TileMapProps): ReactNode {
  const { region, shapes, markers, isInteractive, onRegionChange, onPress } = props;
  const mapRef = useRef<MapView>(null);
  const displayedRegionRef = useRef(region);
  const [initialRegion] = useState(region);
  const [isReady, setReady] = useState(false);

  // MapView's own `region` prop would echo each reported region back, and interrupt the next gesture.
  useEffect(() => {
    if (!isReady || isSameRegion(region, displayedRegionRef.current)) return;
    displayedRegionRef.current = region;
    mapRef.current?.animateToRegion(region, 0);
  }, [isReady, region]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      mapType="hybrid"
      initialRegion={initialRegion}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(displayedRegion) => {
        if (!isInteractive) return;
        displayedRegionRef.current = displayedRegion;
        onRegionChange(displayedRegion);
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress(convertToPoint(nativeEvent.coordinate));
      }}
    >
      {shapes.map(({ key, points, style }, index) => (
        <ShapeOverlay key={key} points={points} style={style} zIndex={index} />
      ))}
      {markers.map(({ key, point, width, height, content, onDragEnd }) => (
        <Marker
          key={key}
          coordinate={convertToLatLng(point)}
          anchor={CENTER_ANCHOR}
          draggable={onDragEnd !== undefined}
          onPress={() => onPress(point)}
          onDragEnd={({ nativeEvent }) => onDragEnd?.(convertToPoint(nativeEvent.coordinate))}
        >
          <View collapsable={false} style={{ width, height }}>
            {content}
          </View>
        </Marker>
      ))}
    </MapView>
  );
}

/** Returns undefined on Android without an API key, where Google Maps throws as soon as it is mounted. */
export function getTileMap(): TileMap | undefined {
  const isAvailable = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return isAvailable ? SatelliteMap : undefined;
}
