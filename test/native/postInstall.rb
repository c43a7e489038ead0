# Runs ios/Podfile with stand-ins for CocoaPods, on pods that ask for the iOS versions given as
# arguments. Prints the version that each is left with.
require 'ostruct'
require './node_modules/react-native/scripts/cocoapods/helpers'

module Pod
  # The Podfile requires the file that this names.
  Executable = Class.new { def self.execute_command(*) = 'ostruct' }
  Config = OpenStruct.new(instance: OpenStruct.new(installation_root: 'ios'))
end

BUILDS = ARGV.map do |version|
  OpenStruct.new(build_settings: version.empty? ? {} : { 'IPHONEOS_DEPLOYMENT_TARGET' => version })
end

def min_ios_version_supported = Helpers::Constants.min_ios_version_supported
def use_native_modules!() = {}
def target(_name) = yield

def post_install
  targets = BUILDS.map { |build| OpenStruct.new(build_configurations: [build]) }
  yield OpenStruct.new(pods_project: OpenStruct.new(targets: targets))
end

%i[platform prepare_react_native_project! use_react_native! react_native_post_install].each do |step|
  define_method(step) { |*| nil }
end

load 'ios/Podfile'
puts(BUILDS.map { |build| build.build_settings['IPHONEOS_DEPLOYMENT_TARGET'] })
